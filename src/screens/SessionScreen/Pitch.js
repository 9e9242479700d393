import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, IconButton, Inline, LastSeconds, Stack, ZonePicker } from '../../components';
import { pickZone, selectOpenSummary, selectPad, undoLast } from '../../redux';
import { SPACE, TOUCH } from '../../theme';
import { Notice, useLastPresent } from '../parts';
import { Actions, needsDecision } from './Actions';
import { Guidance, StatusLine } from './Guidance';
import { KeeperChoice, KeeperName } from './KeeperChoice';
import { useSessionLayout } from './layout';
import { Outcomes } from './Outcomes';
import { Scoreboard, ShotCount } from './Scoreboard';
import { useCountdown } from './useCountdown';

const SIGNALLED_SECONDS = 3;

/** While a countdown runs, it only stops that. */
function Undo({ pad: { countdown, kickCount, failedStep }, isTiny }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const props = {
    testID: 'undo',
    icon: countdown ? 'close' : 'undo',
    label: t(countdown ? 'common.cancel' : 'session.undo'),
    disabled: kickCount === 0 && !countdown && !failedStep,
    onPress: () => void dispatch(undoLast()),
  };
  return isTiny ? <IconButton {...props} /> : <Button kind="plain" tight {...props} />;
}

function ScoredZones(props) {
  const dispatch = useDispatch();
  const { zones } = useLastPresent(selectOpenSummary);
  return <ZonePicker scores={zones} onPick={(zone) => dispatch(pickZone(zone))} {...props} />;
}

/** All of Session that a shot changes. */
export function Pitch({ focused, onEnd }) {
  const pad = useLastPresent(selectPad);
  const { drill } = pad;
  const layout = useSessionLayout(pad);
  const { isRoomy, isTiny } = layout;
  const secondsLeft = useCountdown(pad.countdown);

  const guidance = <Guidance pad={pad} layout={layout} />;
  const actions = <Actions {...{ pad, layout, secondsLeft, onEnd }} />;
  const keeperChoice = <KeeperChoice pad={pad} iconsOnly={!isRoomy} />;
  const hasRoomForToast = isRoomy && !drill && !pad.pressure && !pad.failedStep;
  const notice = focused && <Notice inline={hasRoomForToast} />;

  return (
    <>
      {isTiny ? (
        <Inline style={styles.tinyTop}>
          <ShotCount outOf={drill?.shotCount} />
          <Stack fill>{guidance}</Stack>
          {notice}
        </Inline>
      ) : (
        <>
          <Scoreboard outOf={drill?.shotCount} layout={layout} />
          {isRoomy && <View style={styles.keeper}>{keeperChoice}</View>}
          <View style={[styles.stage, { height: layout.stageHeight }]}>
            <View style={styles.notice}>{notice}</View>
            {guidance}
            {actions}
          </View>
        </>
      )}
      <View style={[styles.goal, isTiny && styles.tinyGoal]}>
        <ScoredZones
          size={isTiny ? 'plain' : 'pitch'}
          picked={pad.litZone}
          hinted={pad.hint}
          style={styles.fill}
        />
        {secondsLeft !== null &&
          secondsLeft <= SIGNALLED_SECONDS &&
          (secondsLeft > 0 || pad.isCorrecting) && <LastSeconds secondsLeft={secondsLeft} />}
      </View>
      <Inline gap="xs" style={styles.row}>
        {isRoomy && <StatusLine pad={pad} style={styles.status} />}
        {!isRoomy && !(isTiny && needsDecision(pad)) && keeperChoice}
        {isTiny && <Stack fill>{actions}</Stack>}
        {!isRoomy && !isTiny && <KeeperName keeper={pad.keeper} />}
        <Undo pad={pad} isTiny={isTiny} />
      </Inline>
      <Outcomes pad={pad} layout={layout} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tinyTop: { flexBasis: 38, flexGrow: 2, maxHeight: TOUCH, paddingHorizontal: SPACE.m },
  keeper: { marginTop: SPACE.xs },
  stage: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: SPACE.s,
    paddingBottom: SPACE.s,
  },
  notice: {
    position: 'absolute',
    top: 0,
    bottom: SPACE.xl + SPACE.s,
    left: SPACE.l,
    right: SPACE.l,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  goal: { flexGrow: 8, flexBasis: 170, maxHeight: 420 },
  tinyGoal: { flexBasis: 162 },
  row: { height: TOUCH, marginVertical: 1, paddingHorizontal: SPACE.s },
  status: { flex: 1, paddingLeft: SPACE.s },
});
