import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';

/** A choice of one of `groups` (`{ id, title }`). The `value` null stands for all of them. */
export function GroupFilter({ groups, ...choiceProps }) {
  const { t } = useTranslation();
  const options = groups.map(({ id, title }) => ({ value: id, label: title }));
  return <ChoiceChips options={[{ value: null, label: t('learn.all') }, ...options]} {...choiceProps} />;
}
