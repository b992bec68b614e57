import { StyleSheet } from 'react-native';
import Notice from '../../components/ui/Notice';
import BottomBar from '../tasks/detail/BottomBar';

/** A step's buttons, under the `warning` that holds them back or the `error` that the last press met. */
export default function PlanBar({ warning, error, children }) {
  return (
    <BottomBar>
      <Notice
        tone={warning ? 'warning' : 'danger'}
        message={warning ?? error?.message}
        style={styles.notice}
      />
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ notice: { width: '100%' } });
