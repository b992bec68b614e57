export const describeFile = (file) => ({
  name: file.name,
  size: file.size,
  read: (offset, length) => file.slice(offset, offset + length).arrayBuffer(),
});

export const pickFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0] ? describeFile(input.files[0]) : null);
    };
    // Safari tells only an input that is in the page.
    document.body.appendChild(input).click();
  });
