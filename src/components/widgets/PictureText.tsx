import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '../common/AppText';

/** Text drawn inside a picture. It keeps its size under Dynamic Type, as the rest of the picture does. */
export function PictureText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}
