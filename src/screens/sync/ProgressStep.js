import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Footnote } from '../../components/Footnote';
import { Illustration } from '../../components/Illustration';
import { ProgressRing } from '../../components/ProgressRing';
import { TONES } from '../../constants/theme';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';
import { SPOT_SIZE, SyncStep } from './SyncStep';

const RING_SIZE = SPOT_SIZE + 36;

export function ProgressStep({ progress: { completedCount, totalCount }, onCancel }) {
  const { t } = useTranslation();
  const title = t('sync.waiting.syncing.title');
  const progress = completedCount / Math.max(totalCount, 1);

  const ring = (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <ProgressRing progress={progress} size={RING_SIZE} strokeWidth={8} color={TONES.blue.color}>
        <Illustration source={SPOT_IMAGES.sync} size={SPOT_SIZE} />
      </ProgressRing>
    </View>
  );

  return (
    <SyncStep picture={ring} title={title} message={t('sync.waiting.syncing.message')} onCancel={onCancel}>
      <AppText variant="section" color="blue" isCentered>
        {t('common.countOfTotal', { doneCount: completedCount, totalCount })}
      </AppText>
      <Footnote>{t('sync.waiting.keepOpen')}</Footnote>
    </SyncStep>
  );
}
