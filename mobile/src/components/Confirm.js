import { createContext, useCallback, useContext, useState } from 'react';
import { useWording } from '../i18n/wording';
import { Button } from './Button';
import { Row } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

const ConfirmContext = createContext(null);

/** `await confirm({ title, message, action, isDestructive })` is true if the user goes ahead. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
  const { t } = useWording();
  const [question, setQuestion] = useState(null);
  const confirm = useCallback((asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })), []);

  const answer = (isConfirmed) => () => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={answer(false)}>
          <Text tone="secondary">{question.message}</Text>
          <Row wrap gap={8} style={{ marginTop: 8 }}>
            <Button grow label={question.decline ?? t('common.goBack')} onPress={answer(false)} />
            <Button
              grow
              kind={question.isDestructive ? 'danger' : 'primary'}
              label={question.action}
              onPress={answer(true)}
            />
          </Row>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
