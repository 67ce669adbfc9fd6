import { useState } from 'react';
import { findCurrentStep, PERMISSION_STEPS } from '../utils/permissionSteps';
import useAction from './useAction';
import usePermissions from './usePermissions';

const PERMISSION_NAMES = PERMISSION_STEPS.map(step => step.name);

/** Steps through the sharer's permissions, and calls `onComplete` after the last answer. */
export default function usePermissionSteps(onComplete) {
  const runAction = useAction();
  const { statuses, requestPermission } = usePermissions(PERMISSION_NAMES);
  const [answeredNames, setAnsweredNames] = useState([]);
  const [isRequesting, setIsRequesting] = useState(false);
  const currentStep = statuses && findCurrentStep(statuses, answeredNames);

  async function finishStep() {
    const newAnsweredNames = [...answeredNames, currentStep.name];
    setAnsweredNames(newAnsweredNames);
    if (!findCurrentStep(statuses, newAnsweredNames)) {
      await onComplete();
    }
  }

  async function requestStep() {
    setIsRequesting(true);
    await runAction(async () => {
      const status = await requestPermission(currentStep.name);
      if (status === 'granted' || currentStep.denialPolicy === 'skip') {
        await finishStep();
      }
    });
    setIsRequesting(false);
  }

  return {
    statuses,
    currentStep,
    isRequesting,
    requestStep,
    skipStep: () => runAction(finishStep),
  };
}
