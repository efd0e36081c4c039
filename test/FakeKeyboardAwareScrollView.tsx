import { ScrollView } from 'react-native';

/** The library's own mock ignores ScrollViewComponent, which the reorderable list depends on. */
export function FakeKeyboardAwareScrollView({ ScrollViewComponent = ScrollView, ...props }) {
  return <ScrollViewComponent {...props} />;
}
