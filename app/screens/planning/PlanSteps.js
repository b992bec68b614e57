import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QueryState from '../../components/ui/QueryState';
import useIsWide from '../../components/ui/useIsWide';
import { colors } from '../../constants/theme';
import { goHome } from '../../services/navigation.service';
import { useKeptPlan } from '../../services/plans.service';
import { setDay } from '../../stores/board';
import useBoardDay from '../tracking/board/useBoardDay';
import PlanMap from './PlanMap';
import PlanOutcome from './PlanOutcome';
import PlanProgress from './PlanProgress';
import PlanRequest from './PlanRequest';
import Proposal from './Proposal';
import usePlanChoices from './usePlanChoices';
import useShownPlan from './useShownPlan';

const PANEL_WIDTH = 480;

/** The step that the day's plan is at: asked for, under way, proposed or applied. At a desk the map is beside each. */
export default function PlanSteps({ setup, tasks }) {
  const navigation = useNavigation();
  const wide = useIsWide();
  const width = PANEL_WIDTH * useWindowDimensions().fontScale;
  const { day, today } = useBoardDay();
  const choices = usePlanChoices(setup);
  const { query, forget, drop } = useKeptPlan(setup.date);
  const plan = query.data;
  const shown = useShownPlan(plan, setup, tasks);
  const [selectedId, onSelect] = useState(null);

  // A proposal waits for the dispatcher to come back to it. A report is read once.
  const isOver = plan?.applied || plan?.state === 'failed';
  useEffect(
    () => (isOver ? navigation.addListener('beforeRemove', forget) : undefined),
    [navigation, isOver, forget],
  );

  function showBoard() {
    forget();
    // A slow reply can come after the dispatcher has gone on to something else.
    if (!navigation.isFocused()) return;
    if (day !== setup.date) setDay(setup.date === today ? null : setup.date);
    goHome();
  }

  function planAgain() {
    onSelect(null);
    drop();
  }

  const map = <PlanMap {...shown} {...{ selectedId, onSelect }} />;
  function step() {
    if (plan?.applied) return <PlanOutcome plan={plan} tasks={tasks} onDone={showBoard} />;
    if (plan?.state === 'working') return <PlanProgress plan={plan} />;
    if (plan?.state !== 'ready')
      return <PlanRequest {...{ setup, choices }} problem={plan?.problem} onLeave={showBoard} />;
    return (
      <Proposal
        {...{ plan, shown, tasks, selectedId, onSelect }}
        map={!wide && map}
        onAgain={planAgain}
        onDone={showBoard}
      />
    );
  }

  return (
    <View style={[styles.fill, wide && styles.split]}>
      <View style={wide ? [styles.panel, { width }] : styles.fill}>
        <QueryState query={query}>{step}</QueryState>
      </View>
      {wide && map}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  panel: { borderRightWidth: 1, borderColor: colors.border },
});
