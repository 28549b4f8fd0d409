import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { PregnancyEndedRow } from '../../components/profile/PregnancyEndedRow';
import { RoleOptions } from '../../components/profile/RoleOptions';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { LANGUAGES } from '../../constants/languages';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n/LocaleProvider';
import { useProfile, useSaveProfile } from '../../store/profileStore';
import { useTryWrite } from '../../store/useTryWrite';
import { DeleteAllDialog } from './DeleteAllDialog';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { language, formatDate } = useLocale();
  const { appVersion } = useServices();
  const tryWrite = useTryWrite();
  const saveProfile = useSaveProfile();
  const { role, dueDate, birthDate, hasPregnancyEnded } = useProfile();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          subtitle={LANGUAGES[language].name}
          onPress={() => navigation.navigate('LanguageSettings')}
        />
        {!hasPregnancyEnded && (
          <ListRow
            icon="calendar-heart"
            tone="coral"
            title={t('settings.dueDate')}
            subtitle={dueDate ? formatDate(dueDate, 'fullDate') : t('settings.notSet')}
            onPress={() => navigation.navigate('DueDateSettings')}
          />
        )}
        {!hasPregnancyEnded && dueDate && (
          <ListRow
            icon="baby-face-outline"
            tone="green"
            title={t('settings.birth.title')}
            subtitle={birthDate ? formatDate(birthDate, 'fullDate') : t('home.birthPrompt.subtitle')}
            onPress={() => navigation.navigate('Birth')}
          />
        )}
        <PregnancyEndedRow />
      </RowGroup>
      <SectionHeader title={t('settings.role')} />
      <RoleOptions value={role} onChange={(nextRole) => tryWrite(() => saveProfile({ role: nextRole }))} />
      <SectionHeader title={t('settings.yourData')} />
      <RowGroup>
        <ListRow
          icon="shield-lock-outline"
          tone="green"
          title={t('settings.storage.title')}
          subtitle={t('settings.storage.text')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="coral"
          title={t('settings.deleteAll.title')}
          titleColor="coral"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </RowGroup>
      <SectionHeader title={t('settings.about')} />
      <RowGroup>
        <ListRow
          icon="information-outline"
          tone="grey"
          title={t('settings.disclaimer')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <ListRow
          icon="file-document-outline"
          tone="grey"
          title={t('settings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
      <Footnote>{t('settings.version', { version: appVersion })}</Footnote>
      {isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Screen>
  );
}
