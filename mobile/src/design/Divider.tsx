import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './useColors.ts';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

/** Stacks a short list of rows with a divider between each pair. */
export function DividedList({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
