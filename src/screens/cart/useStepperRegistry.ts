import {useLayoutEffect, useState} from 'react';

import type {QuantityStepperHandle} from '../../components/QuantityStepper';

export type StepperRegistry = {
  /** A ref callback for each line's stepper. */
  registerStepper: (stepper: QuantityStepperHandle) => () => void;
  /** Applies a quantity that is still being typed. Returns false when its text is refused. */
  commitQuantities: () => boolean;
};

function createStepperRegistry(): StepperRegistry {
  const steppers = new Set<QuantityStepperHandle>();
  return {
    registerStepper(stepper) {
      steppers.add(stepper);
      return () => steppers.delete(stepper);
    },
    commitQuantities: () => [...steppers].every(stepper => stepper.commitText() !== null),
  };
}

export function useStepperRegistry(): StepperRegistry {
  const [registry] = useState(createStepperRegistry);

  // Back and a draft switch unmount a field without a blur. A parent's layout effect is cleaned up
  // while the steppers are still registered.
  useLayoutEffect(
    () => () => {
      registry.commitQuantities();
    },
    [registry],
  );

  return registry;
}
