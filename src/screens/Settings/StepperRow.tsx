import type { ComponentProps } from 'react';

import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import type { IconName } from '../../config/icons';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  icon: IconName;
  title: string;
}

/** Omits the icon in a narrow window, where a value with a unit leaves no room for the title. */
export function StepperRow({ icon, title, ...stepperProps }: StepperRowProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      title={title}
      trailing={<Stepper {...stepperProps} />}
    />
  );
}
