import { useState } from 'react';
import { View } from 'react-native';
import { App } from '../App';
import { readPreviewOptions } from './previewOptions';
import { createPreviewServices } from './services/previewServices';

export function PreviewApp() {
  const [services] = useState(() => createPreviewServices(readPreviewOptions()));

  // react-native-web resolves start and end styles from `dir`, as a phone does from I18nManager.
  return (
    <View dir={services.layoutDirection.isRightToLeft() ? 'rtl' : 'ltr'} style={{ flex: 1 }}>
      <App services={services} />
    </View>
  );
}
