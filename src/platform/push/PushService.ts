export interface PushMessage {
  id: string;
  title: string;
  body: string;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => Promise<void>): void;
}
