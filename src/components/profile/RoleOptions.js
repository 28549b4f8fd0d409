import { useTranslation } from 'react-i18next';
import { RadioRow } from '../RadioRow';
import { RowGroup } from '../RowGroup';

const ROLES = [
  { role: 'mother', icon: 'human-pregnant', tone: 'coral' },
  { role: 'partner', icon: 'account-heart-outline', tone: 'violet' },
];

export function RoleOptions({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <RowGroup role="radiogroup" aria-label={t('settings.role')}>
      {ROLES.map(({ role, icon, tone }) => (
        <RadioRow
          key={role}
          icon={icon}
          tone={tone}
          title={t(`onboarding.role.${role}.title`)}
          subtitle={t(`onboarding.role.${role}.subtitle`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
