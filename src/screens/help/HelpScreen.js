import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote } from '../../components/Footnote';
import { PregnancyEndedRow } from '../../components/profile/PregnancyEndedRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useRecords } from '../../store/contentHooks';
import { useHasPregnancyEnded } from '../../store/profileStore';
import { HelpContactCard } from './HelpContactCard';
import { HelpShortcuts } from './HelpShortcuts';

/** These contacts are about an ongoing pregnancy or a baby. */
const CONTACT_IDS_HIDDEN_AFTER_LOSS = ['labour-ward', 'paediatrician', 'parent-helpline'];

/** General information on whom to call. It never depends on the user's logs. */
export function HelpScreen() {
  const { t } = useTranslation();
  const hasPregnancyEnded = useHasPregnancyEnded();
  const contacts = useRecords('helpContacts').filter(
    ({ id }) => !hasPregnancyEnded || !CONTACT_IDS_HIDDEN_AFTER_LOSS.includes(id),
  );
  const scrollRef = useRef(null);
  const cardOffsetsRef = useRef({});
  const scrollToContact = (id) =>
    scrollRef.current.scrollTo({ y: cardOffsetsRef.current[id], animated: false });
  const storeCardOffset = (id, { nativeEvent }) => {
    cardOffsetsRef.current[id] = nativeEvent.layout.y;
  };

  return (
    <Screen title={t('home.help.title')} scrollRef={scrollRef}>
      <HelpShortcuts contacts={contacts} onShowContact={scrollToContact} />
      {['urgent', 'counselling'].map((group) => (
        <Fragment key={group}>
          <SectionHeader title={t(`home.help.${group}`)} />
          {contacts
            .filter((contact) => contact.group === group)
            .map((contact) => (
              <View key={contact.id} onLayout={(event) => storeCardOffset(contact.id, event)}>
                <HelpContactCard contact={contact} />
              </View>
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
