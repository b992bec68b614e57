import { useState } from 'react';
import { isAdmin } from '../../../domain/accounts/access.js';
import Notice from '../../components/ui/Notice';
import { useOrg } from '../../services/directory.service';
import { useAccount } from '../../stores/session';
import DepotSheet from '../accounts/admin/DepotSheet';

const EFFECT = 'Without one, each round begins at its first stop and ends at its last.';

export default function DepotNotice() {
  const org = useOrg().data;
  const maySet = isAdmin(useAccount());
  const [setting, setSetting] = useState(false);
  return (
    <>
      {org && !org.depot && (
        <Notice
          icon="home-outline"
          title="No depot is set"
          message={maySet ? EFFECT : `${EFFECT} An admin can set it under Admin, General.`}
          action={maySet && { title: 'Set the depot', onPress: () => setSetting(true) }}
        />
      )}
      {setting && <DepotSheet onClose={() => setSetting(false)} />}
    </>
  );
}
