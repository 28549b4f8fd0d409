import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useCallPhoneNumber } from './useCallPhoneNumber';

/** The contacts that lead the screen, most urgent first. */
const SHORTCUTS = [
  { contactId: 'emergency', hintKey: 'emergency', tone: 'coral', isSolid: true },
  { contactId: 'labour-ward', hintKey: 'labourWard', tone: 'blue' },
  { contactId: 'on-call-service', hintKey: 'onCallService', tone: 'blue' },
];

function ShortcutRow({ contact: { id, icon, title, phoneNumber }, hintKey, tone, isSolid, onShowContact }) {
  const { t } = useTranslation();
  const callPhoneNumber = useCallPhoneNumber();
  const actionProps = phoneNumber
    ? {
        title: t('home.help.call', { phoneNumber }),
        trailingIcon: 'phone',
        onPress: () => callPhoneNumber(phoneNumber),
      }
    : { title, trailingIcon: 'chevron-down', onPress: () => onShowContact(id) };

  return (
    <ListRow
      picture={<IconTile icon={icon} tone={tone} isSolid={isSolid} />}
      titleColor={tone}
      subtitle={t(`home.help.hints.${hintKey}`)}
      {...actionProps}
    />
  );
}

/** Whom to call, on the first screenful. A contact without a fixed number leads to its card with the warning signs. */
export function HelpShortcuts({ contacts, onShowContact }) {
  return (
    <RowGroup>
      {SHORTCUTS.map(({ contactId, ...shortcut }) => {
        const contact = contacts.find(({ id }) => id === contactId);
        return (
          contact && (
            <ShortcutRow key={contactId} contact={contact} onShowContact={onShowContact} {...shortcut} />
          )
        );
      })}
    </RowGroup>
  );
}
