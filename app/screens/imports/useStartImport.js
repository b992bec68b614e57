import { startImport } from '../../services/importUpload.service';
import { useAccount } from '../../stores/session';
import useBoardDay from '../tracking/board/useBoardDay';

/** Gives `start({file} | {text})`, for the `day` that the board shows. */
export default function useStartImport() {
  const account = useAccount();
  const { day } = useBoardDay();
  return { day, start: (source) => startImport(account, source, day) };
}
