import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ARTICLE_SECTION_APPEARANCES, PATH_APPEARANCES } from '../../constants/appearances';
import { SIZES } from '../../constants/theme';
import { SIZE_IMAGES } from '../../data/illustrations/sizeImages';
import { getTermHeadword } from '../../domain/contentText';
import { useShowTerm } from '../../store/overlayStore';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';

/**
 * Returns the `ListRow` props that name and open the `record` of a content `type` other than 'food', and its
 * title as the string `plainTitle`.
 */
export function useRecordRowProps(type, record) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const showTerm = useShowTerm();

  const propGetters = {
    term: () => ({
      icon: 'translate',
      tone: 'amber',
      title: getTermHeadword(record),
      isTitleGerman: true,
      subtitle: record.translation,
      onPress: () => showTerm(record.id),
    }),
    article: () => ({
      icon: record.icon,
      tone: ARTICLE_SECTION_APPEARANCES[record.section].tone,
      title: record.title,
      onPress: () => navigate('Article', { id: record.id }),
    }),
    task: () => ({
      ...PATH_APPEARANCES[record.path],
      title: record.title,
      onPress: () => navigate('Task', { id: record.id }),
    }),
    phrase: () => ({
      icon: 'message-text-outline',
      tone: 'blue',
      title: record.german,
      isTitleGerman: true,
      subtitle: record.translation !== record.german && record.translation,
      onPress: () => navigate('Phrase', { german: record.german, translation: record.translation }),
    }),
    week: () => ({
      picture: <Illustration source={SIZE_IMAGES[record.week]} size={SIZES.iconTile} />,
      title: t('learn.weekTitle', { week: record.week, headline: record.headline }),
      onPress: () => navigate('Week', { week: record.week }),
    }),
  };
  const { title, isTitleGerman, ...rowProps } = propGetters[type]();

  return {
    ...rowProps,
    overline: t(`learn.types.${type}`),
    title: <AppText isGerman={isTitleGerman}>{title}</AppText>,
    plainTitle: title,
  };
}
