let copied = '';

export const getStringAsync = async () => copied;

export async function setStringAsync(text) {
  copied = text;
  return true;
}

export const resetDouble = () => (copied = '');
