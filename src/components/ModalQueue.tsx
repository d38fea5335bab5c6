import pLimit from 'p-limit';
import {createContext, type PropsWithChildren, useContext, useEffect, useState} from 'react';
import {Platform} from 'react-native';

const QueueContext = createContext(pLimit(1));

/**
 * Renders the modal in `children` after its earlier siblings have closed. On iOS, a modal that
 * mounts beside a presented one never appears. A nested modal has its own presenter and queue.
 */
export function ModalQueue({children}: PropsWithChildren) {
  const runExclusively = useContext(QueueContext);
  const [nestedQueue] = useState(() => pLimit(1));
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    let resolveUnmount: () => void;
    const unmountPromise = new Promise<void>(resolve => (resolveUnmount = resolve));
    runExclusively(() => {
      setCanPresent(true);
      return unmountPromise;
    });
    return () => resolveUnmount();
  }, [runExclusively]);

  return (
    canPresent && <QueueContext.Provider value={nestedQueue}>{children}</QueueContext.Provider>
  );
}
