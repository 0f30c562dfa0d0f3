import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { InboxMessage } from '../inbox/InboxMessage';

const POLL_INTERVAL_MS = 1000;
/** The breakpoint in preview.css. */
const MIN_WINDOW_WIDTH = 800;

function MessageList() {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);

  useEffect(() => {
    const loadMessages = () =>
      fetch('/messages')
        .then(response => response.json())
        .then(setMessages, () => setMessages(null));
    loadMessages();
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!messages) {
    return <p>The inbox is not running.</p>;
  }
  if (messages.length === 0) {
    return <p>Enter any address in the app. Its mail arrives here.</p>;
  }
  return messages
    .map((message, index) => (
      <article key={index}>
        <small>{message.to}</small>
        <h3>{message.subject}</h3>
        <p>{message.text.trim()}</p>
      </article>
    ))
    .reverse();
}

/** Shows the development inbox beside the app, newest first, when the window has room for it. */
export function InboxPanel() {
  const { width } = useWindowDimensions();
  if (width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <>
      <h2>Development inbox</h2>
      <MessageList />
    </>
  );
}
