import { roundColors } from '../../constants/theme';

export const roundColor = (index) => roundColors[index % roundColors.length];

const madeBefore = (a, b) => (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt);

/** By the order in which a day's `rounds` were made, so a new round or a hand-over recolours none. */
export const colorOfRound = (round, rounds) =>
  roundColor(rounds.filter((other) => madeBefore(other, round)).length);
