import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FeatureGrid, FeatureTile } from '../../components/FeatureTile';
import { Footnote } from '../../components/Footnote';
import { ANDROID_12_API_LEVEL } from '../../constants/android';
import { PairingCard } from './PairingCard';
import { SharingCards } from './SharingCards';
import { SyncStep } from './SyncStep';

const ROLE_TILES = [
  { role: 'host', icon: 'access-point', tone: 'blue' },
  { role: 'joiner', icon: 'magnify', tone: 'violet' },
];

export function StartStep({ onStart }) {
  const { t } = useTranslation();
  const needsLocationPermission = Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;

  return (
    <SyncStep spot="sync" title={t('sync.start.title')} message={t('sync.start.message')}>
      <FeatureGrid>
        {ROLE_TILES.map(({ role, ...appearance }) => (
          <FeatureTile
            key={role}
            {...appearance}
            title={t(`sync.roles.${role}.title`)}
            subtitle={t(`sync.roles.${role}.subtitle`)}
            onPress={() => onStart(role)}
          />
        ))}
      </FeatureGrid>
      {needsLocationPermission && (
        <Footnote icon="map-marker-outline">{t('sync.search.locationNote')}</Footnote>
      )}
      <PairingCard />
      <SharingCards />
      <Footnote icon="shield-lock-outline">{t('sync.start.privacy')}</Footnote>
    </SyncStep>
  );
}
