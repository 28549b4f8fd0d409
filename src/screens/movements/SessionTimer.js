import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useServices } from '../../context/ServicesContext';
import { countSecondsBetween, formatTimer } from '../../domain/duration';
import { isSessionIdle } from '../../domain/movementSession';
import { useLogLabels } from '../me/useLogLabels';

const UPDATE_INTERVAL_MS = 500;

function useRunningClock() {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.getNow()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);

  return now;
}

/** The time since `session` started. For an idle session it offers `onFinishAt(lastTapTime)`. */
export function SessionTimer({ session, onFinishAt }) {
  const { t } = useTranslation();
  const { getInstantLabel } = useLogLabels();
  const now = useRunningClock();
  const lastTapTime = session.tapTimes.at(-1);

  return (
    <>
      <View>
        <AppText variant="display" role="timer" isCentered maxFontSizeMultiplier={1.4} style={styles.time}>
          {formatTimer(countSecondsBetween(session.startedAt, now))}
        </AppText>
        <AppText variant="caption" color="secondary" isCentered>
          {t('me.movements.startedAt', { dayAndTime: getInstantLabel(session.startedAt) })}
        </AppText>
      </View>
      {isSessionIdle(session, now) ? (
        <Card title={t('me.movements.idle.title')}>
          <AppText variant="small" color="secondary">
            {t('me.movements.idle.lastTap', { dayAndTime: getInstantLabel(lastTapTime) })}
          </AppText>
          <Button
            variant="secondary"
            label={t('me.movements.idle.finish')}
            onPress={() => onFinishAt(lastTapTime)}
          />
        </Card>
      ) : (
        <AppText variant="caption" color="secondary" isCentered>
          {t('me.movements.keepsRunning')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
