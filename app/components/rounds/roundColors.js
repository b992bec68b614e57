import { roundColors } from '../../constants/theme';

export const roundColor = (index) => roundColors[index % roundColors.length];

/** By the order in which a day's `rounds` were made, which their ids keep, so a new round or a hand-over recolours none. */
export const colorOfRound = (round, rounds) => roundColor(rounds.filter(({ id }) => id < round.id).length);
