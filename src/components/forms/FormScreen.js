import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Screen } from '../Screen';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** The screen of a `useForm` form. It has the save button and asks before changes are discarded. */
export function FormScreen({ form, children, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const scrollRef = useFocusedInputScroll();

  usePreventRemove(form.isDirty, ({ data }) => {
    if (form.isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <Screen
      footer={<Button label={t('common.save')} onPress={form.submit} />}
      scrollRef={scrollRef}
      {...screenProps}
    >
      {children}
      {blockedAction && (
        <ConfirmDialog
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          actions={[
            { label: t('common.discard.confirm'), onPress: () => navigation.dispatch(blockedAction) },
          ]}
          cancelLabel={t('common.discard.cancel')}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
