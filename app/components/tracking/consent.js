import { useOrg } from '../../services/directory.service';

export const VAN_SENTENCE =
  'A customer with a link also sees where you are, only while theirs is your one task in progress.';

export const useShowsVan = () => Boolean(useOrg().data?.linksShowVan);

/** Words about who sees a driver who shares, with the customers added where they do too. */
export const useConsentText = (words) => (useShowsVan() ? `${words} ${VAN_SENTENCE}` : words);
