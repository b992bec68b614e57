import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { outcomeFileName } from '../../domain/proofs/fileNames';
import { isFailure } from '../../domain/proofs/outcomes';
import { taskQueryParams } from '../../domain/tasks/query';
import { useAccount } from '../stores/session';
import { useOrg } from './directory.service';
import { useDownloads } from './downloads.service';

/** What the files of an Outcome, a Pod or a failure are called, before any extension. */
export const useFileName = (outcome) => outcomeFileName(outcome, useOrg().data?.timeZone);

/** `mutate(copy)` hands over the `customer` or the `full` copy. */
export function useReceipt(outcome) {
  const { id, taskId, attempt } = outcome;
  const [downloads, name] = [useDownloads(), useFileName(outcome)];
  const [path, params] = isFailure(outcome) ? [`/tasks/${taskId}/pdf`, { attempt }] : [`/pods/${id}/pdf`];
  return useMutation({
    // Named apart, so that the full record is not sent to a customer by mistake.
    mutationFn: (copy) =>
      downloads.small(path, { ...params, copy }, `${name}${copy === 'full' ? ' full record' : ''}.pdf`),
  });
}

/** A ZIP of the outcomes that `selection` chooses, by the list's filters or by `ids`, as its `copy`. */
export function useProofsZip(selection) {
  const { api } = useAccount();
  const downloads = useDownloads();
  const underWay = useRef(null);
  const [megabytes, setMegabytes] = useState(0);
  const params = taskQueryParams(selection);

  const preview = useQuery({
    queryKey: ['proofsZip', selection],
    // The server would take no ids for no filter.
    queryFn: ({ signal }) =>
      selection.ids?.length === 0 ? { count: 0 } : api.post('/exports/proofs/preview', params, { signal }),
    gcTime: 0,
  });
  const download = useMutation({
    mutationFn() {
      underWay.current = new AbortController();
      setMegabytes(0);
      return downloads.large('/exports/proofs', params, preview.data.name, {
        signal: underWay.current.signal,
        onProgress: ({ bytesWritten }) => setMegabytes(Math.floor(bytesWritten / 1e6)),
      });
    },
  });
  return { preview, download, megabytes, cancel: () => underWay.current?.abort() };
}
