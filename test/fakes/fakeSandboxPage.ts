import { JobRunner } from '../../engine/jobs/JobRunner';
import type { SandboxCommand } from '../../webview/sandbox/messages';
import type { FakePage } from './createFakeWebView';

/** Runs the real engine in the test's own runtime, without isolation or time limits. */
export const fakeSandboxPage: FakePage = postToApp => {
  const runner = new JobRunner(() => {});
  postToApp(JSON.stringify({ type: 'ready' }));

  return data => {
    const command: SandboxCommand = JSON.parse(data);
    if (command.type === 'loadTable') {
      runner.loadTable(command.snapshot);
    } else if (command.type === 'runJob') {
      const responseJson = runner.runJob(command.job);
      postToApp(
        JSON.stringify({
          type: 'finished',
          jobId: command.jobId,
          responseJson,
        }),
      );
    }
  };
};
