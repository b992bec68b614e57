import CopyField from '../forms/CopyField';
import Notice from '../ui/Notice';

const LOOPBACK = /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])[:/]/i;

/** A link of this server's that is meant for somebody else's phone. */
export default function CopyableLink({ label, link, children }) {
  return (
    <>
      {LOOPBACK.test(link) && (
        <Notice
          tone="warning"
          title="No phone can reach this link"
          message="It opens only on the computer that runs the server. Set HOST and PUBLIC_URL to an address that phones can reach, restart the server and make a new link."
        />
      )}
      {children}
      <CopyField label={label} value={link} copyTitle="Copy link" />
    </>
  );
}
