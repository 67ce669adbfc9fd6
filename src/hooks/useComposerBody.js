import { useRef, useState } from 'react';
import { getErrorCode } from '../utils/AppError';
import useServices from './useServices';

/** Holds a composer's text, and calls `onBodyChange` with each new value. */
export default function useComposerBody(initialBody, onBodyChange) {
  const { logger } = useServices();
  const [body, setBody] = useState(initialBody);
  const [errorCode, setErrorCode] = useState(null);
  // A second tap before the next render must read an empty body, so it is a ref.
  const latestBodyRef = useRef(initialBody);

  function changeBody(newBody) {
    latestBodyRef.current = newBody;
    setBody(newBody);
    setErrorCode(null);
    onBodyChange(newBody);
  }

  /** Empties the field, and puts the text back if `sendBody` rejects. */
  async function submitBody(sendBody) {
    const submittedBody = latestBodyRef.current;
    if (submittedBody === '') {
      return;
    }
    changeBody('');
    try {
      await sendBody(submittedBody);
    } catch (error) {
      changeBody(submittedBody + latestBodyRef.current);
      setErrorCode(getErrorCode(error));
      logger.logWarning('send_failed', { errorCode: getErrorCode(error) });
    }
  }

  return { body, errorCode, changeBody, submitBody };
}
