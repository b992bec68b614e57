import { useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, Vibration, View } from 'react-native';
import { cleanCode } from '../../../domain/proofs/barcodes';
import { MAX_CODE_LENGTH } from '../../../domain/proofs/scans';
import { colors, radii, sizes, space, tones } from '../../constants/theme';
import { Viewfinder } from '../../device/camera/camera';
import Field from '../forms/Field';
import useDiscardGuard from '../forms/useDiscardGuard';
import FullScreenModal from '../media/FullScreenModal';
import { LightButtons, RoundButton, STARTING_LENS } from '../proofs/CameraControls';
import CameraProblem from '../proofs/CameraProblem';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import { Unpinned } from '../ui/Pinned';
import Row from '../ui/Row';
import Text from '../ui/Text';
import useSightings from './useSightings';

// The vibration motor, since iOS gives no haptics while its camera runs.
const BUZZES = { counted: 60, refused: [0, 180, 100, 180] };
const TOO_LONG = {
  tone: 'warning',
  unknown: true,
  title: 'That code holds too much text',
  message: `The most is ${MAX_CODE_LENGTH} characters.`,
};

function advice({ ready, held }) {
  if (!ready) return 'Starting the camera…';
  return held ? 'Move on to the next code' : 'Point at a barcode or QR code';
}

/**
 * Reads barcodes and QR codes until it is closed. `onCode({code, scanned})` is called once for each sighting or
 * typed code, and may answer with a Notice's props. Any `tone` but success is a refusal, `unknown` marks a code that
 * means nothing to the caller, and an action's `onPress` gives the next Notice. `children` are a tally.
 */
export default function Scanner({ title, onCode, onClose, children }) {
  const [lens, setLens] = useState(STARTING_LENS);
  const [features, setFeatures] = useState(null);
  const [problem, setProblem] = useState(null);
  const [verdict, setVerdict] = useState(null);
  const [held, setHeld] = useState(null);
  const [typed, setTyped] = useState(null);
  const lastCounted = useRef('');
  const sightings = useSightings(({ inView }) => held && !inView(held) && setHeld(null));
  const { close, discardDialog } = useDiscardGuard(Boolean(typed?.trim()), onClose);
  const retry = useCallback(() => setProblem(null), []);

  function offer(code, scanned) {
    const answer =
      code.length > MAX_CODE_LENGTH ? TOO_LONG : { tone: 'success', ...onCode({ code, scanned }) };
    const counted = answer.tone === 'success';
    // A label often carries a carrier's codes beside the one that was counted.
    if (answer.unknown && scanned && sightings.inView(lastCounted.current)) return;
    if (counted) lastCounted.current = code;
    if (scanned) setHeld(code);
    else if (counted) setTyped('');
    setVerdict({ ...answer, code });
    Vibration.vibrate(counted ? BUZZES.counted : BUZZES.refused);
  }

  function read(reading) {
    const code = cleanCode(reading);
    if (code && sightings.see(code)) offer(code, true);
  }

  const addTyped = () => cleanCode(typed) && offer(cleanCode(typed), false);
  const action = verdict?.action && {
    title: verdict.action.title,
    onPress() {
      if (typed && cleanCode(typed) === verdict.code) setTyped('');
      setVerdict(verdict.action.onPress());
    },
  };

  return (
    <FullScreenModal label="Scanner" onClose={close}>
      <Row gap={space.xs} style={styles.top}>
        <RoundButton icon="close" label="Close scanner" onPress={close} />
        <Text variant="button" center numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        <View style={styles.torch}>
          <LightButtons
            features={{ torch: features?.torch }}
            lens={lens}
            onChange={(changes) => setLens({ ...lens, ...changes })}
          />
        </View>
      </Row>

      <View style={styles.picture}>
        {problem ? (
          <ScrollView contentContainerStyle={styles.grows}>
            <Unpinned>
              <CameraProblem kind={problem} onRetry={retry} />
            </Unpinned>
          </ScrollView>
        ) : (
          <>
            <Viewfinder
              {...lens}
              onCode={read}
              onReady={setFeatures}
              onProblem={(kind) => {
                setFeatures(null);
                setProblem(kind);
              }}
            />
            <View style={styles.aim}>
              <Text variant="secondary" center style={styles.advice}>
                {advice({ ready: features, held })}
              </Text>
              <View style={[styles.frame, held && verdict && { borderColor: tones[verdict.tone].color }]} />
            </View>
          </>
        )}
        {verdict && (
          <View style={[styles.column, styles.verdict]}>
            <Notice {...verdict} action={action} />
          </View>
        )}
      </View>

      {children && typed === null && (
        <ScrollView tabIndex={0} style={styles.tally} contentContainerStyle={styles.column}>
          {children}
        </ScrollView>
      )}
      {typed !== null && (
        <Row style={[styles.column, styles.typing]}>
          <Field
            autoFocus
            label="Code under the barcode"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            blurOnSubmit={false}
            maxLength={MAX_CODE_LENGTH}
            value={typed}
            onChange={setTyped}
            onSubmitEditing={addTyped}
            style={styles.fill}
          />
          <Button title="Add" aria-label="Add code" disabled={!typed.trim()} onPress={addTyped} />
        </Row>
      )}
      <Row wrap style={[styles.column, styles.buttons]}>
        <Button
          variant="secondary"
          icon={typed === null ? 'keypad-outline' : 'barcode-outline'}
          title={typed === null ? 'Type a code' : 'Stop typing'}
          style={styles.grows}
          onPress={() => setTyped(typed === null ? '' : null)}
        />
        <Button title="Done" style={styles.grows} onPress={close} />
      </Row>
      {discardDialog}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
  column: { width: '100%', maxWidth: sizes.form, alignSelf: 'center', paddingHorizontal: space.lg },
  top: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  torch: { width: sizes.target },
  picture: { flex: 1, overflow: 'hidden' },
  aim: { flex: 1, alignItems: 'center', gap: space.xl, paddingTop: space.md },
  advice: {
    overflow: 'hidden',
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  frame: {
    width: '80%',
    maxWidth: sizes.form,
    height: '56%',
    borderWidth: 3,
    borderRadius: radii.dialog,
    borderColor: colors.text,
  },
  verdict: { position: 'absolute', bottom: space.sm },
  tally: { flexGrow: 0, maxHeight: '26%', marginTop: space.sm },
  typing: { alignItems: 'flex-end', paddingTop: space.md },
  buttons: { paddingVertical: space.md },
});
