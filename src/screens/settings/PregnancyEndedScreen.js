import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextList } from '../../components/content/TextList';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { useHasPregnancyEnded, useSaveProfile } from '../../store/profileStore';
import { useTryWrite } from '../../store/useTryWrite';

const EFFECTS = ['hidden', 'kept', 'support'];

/** Turns the state after a loss on or off. It asks for no reason and deletes nothing. */
export function PregnancyEndedScreen({ navigation }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const saveProfile = useSaveProfile();
  // The state at opening, so that a double tap stores the same value twice instead of undoing it.
  const [hasPregnancyEnded] = useState(useHasPregnancyEnded());

  async function toggleState() {
    const isSaved = await tryWrite(() => saveProfile({ hasPregnancyEnded: !hasPregnancyEnded }));
    // A reset also discards the open screens and the tabs' state, which may show the pregnancy.
    if (isSaved) navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  const label = hasPregnancyEnded ? t('settings.ended.undo') : t('settings.ended.confirm');

  return (
    <Screen
      title={t('settings.ended.title')}
      footer={<Button tone="violet" label={label} onPress={toggleState} />}
    >
      <EmptyState spot="support" title={t('home.support.title')} message={t('settings.ended.message')} />
      <Card>
        <TextList tone="violet" items={EFFECTS.map((effect) => t(`settings.ended.effects.${effect}`))} />
      </Card>
      <Footnote icon="cellphone-lock">{t('settings.thisPhoneOnly')}</Footnote>
    </Screen>
  );
}
