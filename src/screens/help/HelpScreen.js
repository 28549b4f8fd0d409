import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { PregnancyEndedRow } from '../../components/profile/PregnancyEndedRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useRecords } from '../../store/contentHooks';
import { useHasPregnancyEnded } from '../../store/profileStore';
import { HelpContactCard } from './HelpContactCard';

/** These contacts are about an ongoing pregnancy or a baby. */
const CONTACT_IDS_HIDDEN_AFTER_LOSS = ['labour-ward', 'paediatrician', 'parent-helpline'];

/** General information on whom to call. It never depends on the user's logs. */
export function HelpScreen() {
  const { t } = useTranslation();
  const hasPregnancyEnded = useHasPregnancyEnded();
  const contacts = useRecords('helpContacts').filter(
    ({ id }) => !hasPregnancyEnded || !CONTACT_IDS_HIDDEN_AFTER_LOSS.includes(id),
  );

  return (
    <Screen title={t('home.help.title')}>
      {['urgent', 'counselling'].map((group) => (
        <Fragment key={group}>
          <SectionHeader title={t(`home.help.${group}`)} />
          {contacts
            .filter((contact) => contact.group === group)
            .map((contact) => (
              <HelpContactCard key={contact.id} contact={contact} />
            ))}
        </Fragment>
      ))}
      <RowGroup>
        <PregnancyEndedRow />
      </RowGroup>
      <Footnote icon="information-outline">{t('home.help.note')}</Footnote>
    </Screen>
  );
}
