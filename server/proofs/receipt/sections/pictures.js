import { photoTitle } from '../../../../domain/forms/wording.js';
import { describePlace } from '../../../../domain/proofs/wording.js';
import { COLOURS, line, warning } from '../sheet.js';
import { isolated } from '../text/typeset.js';

// Heights, as shares of a column's width.
const LANDSCAPE = 0.75;
const PORTRAIT = 1;

export function framedPicture(sheet, file, height, background) {
  return {
    height,
    draw(x, y, width, rowHeight) {
      const missing = [warning('This file is missing or damaged'), warning('on the server')];
      sheet.doc.rect(x, y, width, rowHeight).fill(background);
      if (file) sheet.image(file, x, y, width, rowHeight);
      else sheet.draw(missing, x, y + (rowHeight - sheet.heightOf(missing, width)) / 2, width, 'center');
      sheet.doc.rect(x, y, width, rowHeight).lineWidth(0.6).stroke(COLOURS.rule);
    },
  };
}

const framedPhoto = (sheet, { files, photosPerRow }, { key, width, height }) =>
  framedPicture(
    sheet,
    files[key],
    sheet.columnWidth(photosPerRow) * (height > width ? PORTRAIT : LANDSCAPE),
    COLOURS.panel,
  );

export function photos(sheet, receipt) {
  const { record, times, isFull } = receipt;
  const items = record.photos.map((photo, index) => {
    const title = photoTitle(record, photo);
    return {
      picture: framedPhoto(sheet, receipt, photo),
      cell: [
        line(`Photo ${index + 1}${title ? ` · ${isolated(title)}` : ''}`, 'strong'),
        photo.takenAt && line(times.moment(photo.takenAt), 'small'),
        photo.takenAt && line(describePlace(photo), 'small'),
        isFull && warning(photo.quality && `Kept after a warning that it is ${photo.quality}`),
      ],
    };
  });
  sheet.section('Photos');
  sheet.grid(items, receipt.photosPerRow, 12);
}

export function additions(sheet, receipt) {
  const { record, times, isFull } = receipt;
  record.additions.forEach(({ note, photoKey, at, receivedAt, request }, index) => {
    if (!isFull && !photoKey) return;
    sheet.section(`Addition ${index + 1}`);
    const picture = photoKey && framedPhoto(sheet, receipt, { key: photoKey });
    const cell = [
      line(`Added ${times.moment(at)}`, 'small'),
      isFull && line(`Received ${times.moment(receivedAt)}`, 'small'),
      isFull &&
        request &&
        line(`Asked for by ${isolated(request.askedByName)}, ${times.moment(request.askedAt)}`, 'small'),
      isFull && line(request?.note, 'small'),
    ];
    sheet.grid([{ picture, cell }], receipt.photosPerRow, 0);
    if (isFull && note) sheet.paragraph(note);
  });
}
