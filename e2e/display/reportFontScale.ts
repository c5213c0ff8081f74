// Runs in the preview, after the app's bundle.
import { Dimensions } from 'react-native';

// react-native-web always reports 1. Components that subscribed earlier get the
// same object, and render after this listener has changed it.
Dimensions.addEventListener('change', ({ window: dimensions }) => {
  dimensions.fontScale = Number(document.body.dataset.fontScale ?? 1);
});
