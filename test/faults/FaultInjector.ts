import type { Fakes } from '../fakes/createFakes';

interface RecordedCall {
  /** The SQL of a statement, or "gateway.method". */
  name: string;
  isAsync: boolean;
}

/** Synchronous getters that every render calls. The iOS APIs behind them have no error case. */
const INFALLIBLE_CALLS = ['appearance.getColorScheme', 'locale.getUtcOffsetMinutes'];

function listMethodNames(gateway: object) {
  const { constructor: _constructor, ...prototypeMembers } = Object.getOwnPropertyDescriptors(
    Object.getPrototypeOf(gateway),
  );
  return Object.keys({ ...prototypeMembers, ...gateway }).filter(
    (name) => typeof gateway[name] === 'function',
  );
}

/** Records the statements and gateway calls of an action, and makes the one at an index fail. */
export class FaultInjector {
  readonly calls: RecordedCall[] = [];
  private isRecording = false;
  private readonly fault?: RecordedCall & { index: number };

  constructor(fault?: RecordedCall & { index: number }) {
    this.fault = fault;
  }

  /** Returns the gateways to give to the app. Calls on `fakes` itself are not intercepted. */
  interceptGateways({ appInfo: _appInfo, createUuid, database, ...gateways }: Fakes) {
    database.onStatement = (sql) => this.interceptCall(sql.replace(/\s+/g, ' ').trim(), () => null);
    return {
      createUuid: () => this.interceptCall('createUuid', createUuid),
      ...Object.fromEntries(
        Object.entries(gateways).map(([name, gateway]) => [
          name,
          this.interceptMethods(name, gateway),
        ]),
      ),
    };
  }

  interceptMethods(targetName: string, target: object) {
    return Object.fromEntries(
      listMethodNames(target).map((methodName) => [
        methodName,
        (...parameters) =>
          this.interceptCall(`${targetName}.${methodName}`, () =>
            target[methodName](...parameters),
          ),
      ]),
    );
  }

  async recordAction(action: () => Promise<void>) {
    this.isRecording = true;
    await action();
    this.isRecording = false;
  }

  private interceptCall(name: string, runCall: () => unknown) {
    if (!this.isRecording || INFALLIBLE_CALLS.includes(name)) {
      return runCall();
    }
    const call = { name, isAsync: false };
    const index = this.calls.push(call) - 1;
    if (index === this.fault?.index) {
      const error = new Error(`Injected fault in call ${index}: ${name}`);
      if (this.fault.isAsync) {
        return Promise.reject(error);
      }
      throw error;
    }
    const result = runCall();
    call.isAsync = result instanceof Promise;
    return result;
  }
}
