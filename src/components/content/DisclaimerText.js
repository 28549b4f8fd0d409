import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

const SECTIONS = [
  { id: 'information', icon: 'book-open-variant', tone: 'blue' },
  { id: 'emergency', icon: 'phone-alert-outline', tone: 'coral' },
  { id: 'dates', icon: 'calendar-clock-outline', tone: 'violet' },
  { id: 'estimates', icon: 'ruler', tone: 'amber' },
  { id: 'authorship', icon: 'translate', tone: 'grey' },
  { id: 'privacy', icon: 'shield-lock-outline', tone: 'green' },
];

/** The complete disclaimer. */
export function DisclaimerText() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {SECTIONS.map(({ id, icon, tone }) => (
        <ListRow
          key={id}
          icon={icon}
          tone={tone}
          title={t(`common.disclaimer.${id}.title`)}
          style={{ alignItems: 'flex-start' }}
        >
          <AppText variant="small" color="secondary">
            {t(`common.disclaimer.${id}.text`)}
          </AppText>
        </ListRow>
      ))}
    </RowGroup>
  );
}
