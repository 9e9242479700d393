import { useIsFocused } from '@react-navigation/native';

import { Page } from '../../components';
import { Notice } from './Notice';
import { useGoBack } from './routes';

/** A page in the stack: it has Back unless `noBack`, and shows toasts unless it has `ownNotice`. */
export function Screen({ noBack, ownNotice, ...props }) {
  const focused = useIsFocused();
  const goBack = useGoBack();
  return (
    <>
      <Page onBack={noBack ? undefined : goBack} covered={!focused} {...props} />
      {focused && !ownNotice && <Notice noBack={noBack} />}
    </>
  );
}
