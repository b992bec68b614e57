import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isOpen } from '../../../../domain/tasks/statuses.js';
import { isBehind } from '../../../../domain/tracking/progress.js';
import { colors, statusLooks } from '../../../constants/theme';

const PLAN_Y = 4.5;
const RED = statusLooks.failed.color;

/** Behind the blocks: the hours, each round as it was planned, and a red thread from the plan to a next stop that has slipped. */
export default function PlanLane({ rounds, blocks, scale: { width, hours, xOf }, height, blockTop }) {
  const bar = (fromMs, toMs) => `M${xOf(fromMs)} ${PLAN_Y}h${Math.max(2, xOf(toMs) - xOf(fromMs) - 1.5)}`;

  function drawRound({ id, color, startMs, endMs, overrunMs, draft }) {
    const planned = blocks.filter(({ roundId, plan }) => roundId === id && plan);
    const next = planned.find(isOpen);
    const slipped = next && isBehind({ behindMinutes: (next.fromMs - next.plan.fromMs) / 60_000 });
    return (
      <Fragment key={id}>
        <Path d={bar(startMs, endMs)} stroke={color} strokeDasharray={draft ? '3 3' : undefined} />
        <Path
          d={planned.map(({ plan }) => bar(plan.fromMs, plan.toMs)).join('')}
          stroke={color}
          strokeWidth={3}
        />
        {overrunMs > 0 && <Path d={bar(endMs, endMs + overrunMs)} stroke={RED} strokeWidth={3} />}
        {slipped && (
          <Path
            d={`M${xOf(next.plan.fromMs)} ${PLAN_Y}V${blockTop - 2}H${next.left + 3}v2`}
            fill="none"
            stroke={RED}
            strokeWidth={2}
          />
        )}
      </Fragment>
    );
  }

  return (
    <Svg width={width} height={height} style={styles.drawn}>
      <Path d={hours.map((ms) => `M${xOf(ms)} 0V${height}`).join('')} stroke={colors.disc} />
      {rounds.map(drawRound)}
    </Svg>
  );
}

const styles = StyleSheet.create({ drawn: { position: 'absolute', pointerEvents: 'none' } });
