import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Phrase } from '../../components/content/Phrase';
import { TermSpan } from '../../components/content/RichText';
import { TextList } from '../../components/content/TextList';
import { IconTile } from '../../components/IconTile';
import { useLargeTextItemStyle } from '../../components/windowLayout';
import { COLORS, SPACING } from '../../constants/theme';
import { useLocale } from '../../i18n/LocaleProvider';
import { useCallPhoneNumber } from './useCallPhoneNumber';

function CallButton({ phoneNumber, ...buttonProps }) {
  const { t } = useTranslation();
  const callPhoneNumber = useCallPhoneNumber();

  return (
    <Button
      icon="phone"
      label={t('home.help.call', { phoneNumber })}
      onPress={() => callPhoneNumber(phoneNumber)}
      {...buttonProps}
    />
  );
}

/** A record of `helpContacts`: the number, when to call it, and the first sentence in German. */
export function HelpContactCard({ contact }) {
  const { language } = useLocale();
  const isEmergency = contact.id === 'emergency';
  const groupTone = contact.group === 'urgent' ? 'blue' : 'violet';
  const tone = isEmergency ? 'coral' : groupTone;
  const largeTextStyle = useLargeTextItemStyle();

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={contact.icon} tone={tone} isSolid={isEmergency} />
        <View style={[styles.titles, largeTextStyle]}>
          <AppText variant="section" role="heading" aria-level={3}>
            {contact.title}
          </AppText>
          {contact.termId && language !== 'de' && (
            <AppText variant="small">
              <TermSpan termId={contact.termId} />
            </AppText>
          )}
        </View>
      </View>
      {contact.phoneNumber && (
        <CallButton
          phoneNumber={contact.phoneNumber}
          tone={tone}
          variant={isEmergency ? 'primary' : 'secondary'}
        />
      )}
      <AppText variant="small" color="secondary">
        {contact.summary}
      </AppText>
      {contact.reasons.length > 0 && <TextList items={contact.reasons} tone={tone} />}
      <View style={styles.phrase}>
        <Phrase german={contact.germanPhrase} translation={contact.phraseTranslation} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  titles: { flexGrow: 1, flexBasis: 0 },
  phrase: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: COLORS.divider },
});
