import type {
  DocumentNotification,
  PushMessage,
  PushRegistration,
  PushService,
} from '../../src/services/PushService';
import type {Unsubscribe} from '../../src/services/Unsubscribe';
import {Emitter} from './Emitter';
import {FakePermission} from './FakePermission';

/** Emits push messages on demand and records the notifications that the app shows. */
export class FakePush extends FakePermission implements PushService {
  registration: PushRegistration | null = null;
  notifications: DocumentNotification[] = [];

  private readonly messageEmitter = new Emitter<PushMessage>();
  private readonly pressEmitter = new Emitter<string>();
  private readonly notificationEmitter = new Emitter<DocumentNotification>();
  private pendingPressDocumentId: string | null = null;

  register(registration: PushRegistration): Unsubscribe {
    this.registration = registration;
    return () => {
      this.registration = null;
    };
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messageEmitter.subscribe(listener);
  }

  async showNotification(notification: DocumentNotification): Promise<void> {
    if (this.status === 'granted') {
      this.removeNotification(notification.documentId);
      this.notifications.push(notification);
      this.notificationEmitter.emit(notification);
    }
  }

  onNotificationPress(listener: (documentId: string) => void): Unsubscribe {
    if (this.pendingPressDocumentId !== null) {
      listener(this.pendingPressDocumentId);
      this.pendingPressDocumentId = null;
    }
    return this.pressEmitter.subscribe(listener);
  }

  onNotification(listener: (notification: DocumentNotification) => void): Unsubscribe {
    return this.notificationEmitter.subscribe(listener);
  }

  emit(message: PushMessage): void {
    this.messageEmitter.emit(message);
  }

  pressNotification(documentId: string): void {
    this.removeNotification(documentId);
    if (this.pressEmitter.hasListeners) {
      this.pressEmitter.emit(documentId);
    } else {
      this.pendingPressDocumentId = documentId;
    }
  }

  simulateTermination(): void {
    this.registration = null;
    this.messageEmitter.removeListeners();
    this.pressEmitter.removeListeners();
  }

  private removeNotification(documentId: string): void {
    this.notifications = this.notifications.filter(shown => shown.documentId !== documentId);
  }
}
