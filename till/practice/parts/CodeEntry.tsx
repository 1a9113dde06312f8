import { useRef, useState, type FormEvent, type ReactElement } from 'react';
import { useWedgeScanner } from '../useWedgeScanner';

interface Props {
  onCode(code: string): void;
  readPhone(): Promise<string | undefined>;
}

export const CodeEntry = ({ onCode, readPhone }: Props): ReactElement => {
  const field = useRef<HTMLInputElement>(null);
  const [text, setText] = useState('');
  const [unread, setUnread] = useState(false);
  useWedgeScanner(field);

  const accept = (code: string | undefined): void => {
    setUnread(!code);
    if (code) onCode(code);
  };
  const submit = (event: FormEvent): void => {
    event.preventDefault();
    if (text.trim()) accept(text);
    setText('');
  };

  return (
    <>
      <form className="entry" onSubmit={submit}>
        <input
          ref={field}
          aria-label="Scan or type a code"
          placeholder="Scan or type a code"
          autoComplete="off"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button type="button" className="button filled" onClick={() => readPhone().then(accept, () => accept(undefined))}>
          Read the phone’s code
        </button>
      </form>
      {unread && (
        <p className="notice warning" role="alert">
          No code could be read on the phone. Bring its barcode or exit code into view, or type the digits.
        </p>
      )}
    </>
  );
};
