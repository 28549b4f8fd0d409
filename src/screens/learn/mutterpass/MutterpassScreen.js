import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/Footnote';
import { ListScreen } from '../../../components/ListScreen';
import { useRecords } from '../../../store/contentHooks';
import { SectionIntro } from '../SectionIntro';
import { MutterpassPage } from './MutterpassPage';

const renderPage = ({ item }) => <MutterpassPage section={item} />;

export function MutterpassScreen() {
  const { t } = useTranslation();
  const sections = useRecords('mutterpass');

  return (
    <ListScreen
      title={t('learn.sections.mutterpass.title')}
      initialItemCount={2}
      data={sections}
      renderItem={renderPage}
    >
      <SectionIntro section="mutterpass" />
      <Footnote icon="information-outline">{t('learn.mutterpass.note')}</Footnote>
    </ListScreen>
  );
}
