import type { ReactNode } from 'react';

import { Column } from './Stack';
import { useContentPadding } from './useContentPadding';

/** Keeps a long form's main button in view, below its Screen. */
export function FormFooter({ children }: { children: ReactNode }): ReactNode {
  const padding = useContentPadding();
  return (
    <Column gap="s" style={padding}>
      {children}
    </Column>
  );
}
