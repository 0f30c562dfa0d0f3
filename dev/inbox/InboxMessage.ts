export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}
