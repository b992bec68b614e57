import useRoom from '../../../components/ui/useRoom';

/** Whether the text is so large for the width that each part of a row needs a line of its own. */
export default function useStackedRows() {
  const { cramped, large } = useRoom();
  return cramped && large;
}
