import type { PermissionService, PermissionStatus } from '@/services/types';

/** Starts as `granted`. */
export class FakePermission implements PermissionService {
  promptCount = 0;
  private status: PermissionStatus = 'granted';
  private promptResult: PermissionStatus = 'granted';

  /** `promptResult` is the status after the user answers the prompt of a `requestable` status. */
  setPermission(status: PermissionStatus, promptResult: PermissionStatus = 'granted'): void {
    this.status = status;
    this.promptResult = promptResult;
  }

  getPermission = async (): Promise<PermissionStatus> => this.status;

  requestPermission = async (): Promise<PermissionStatus> => {
    if (this.status === 'requestable') {
      this.promptCount += 1;
      this.status = this.promptResult;
    }
    return this.status;
  };

  protected assertGranted(): void {
    if (this.status !== 'granted') {
      throw new Error(`permission status is ${this.status}`);
    }
  }
}
