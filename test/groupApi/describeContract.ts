import { createPostgresTestDatabase, type PostgresTestDatabase } from './createPostgresTestDatabase';
import { startTestServer, type TestServer } from './startTestServer';
import { TestCaller } from './TestCaller';

/** A new group for each test, with its creator, one more member, and a caller who hasn't joined. */
export interface ContractFixture {
  server: TestServer;
  code: string;
  groupPath: string;
  creator: TestCaller;
  creatorId: string;
  member: TestCaller;
  memberId: string;
  nonMember: TestCaller;
}

/** Runs the same tests on PostgreSQL and on the in-memory repository. */
export function describeContract(title: string, defineTests: (fixture: ContractFixture) => void): void {
  describe.each(['PostgreSQL', 'the in-memory repository'])(`${title} on %s`, (storageName) => {
    const fixture = {} as ContractFixture;
    let database: PostgresTestDatabase | undefined;

    beforeAll(async () => {
      if (storageName === 'PostgreSQL') database = await createPostgresTestDatabase();
      await database?.migrate();
      fixture.server = await startTestServer({ databaseUrl: database?.url });
    });

    beforeEach(async () => {
      fixture.creator = new TestCaller(fixture.server.url);
      fixture.member = new TestCaller(fixture.server.url);
      fixture.nonMember = new TestCaller(fixture.server.url);
      fixture.code = await fixture.creator.createGroup();
      fixture.groupPath = `/groups/${fixture.code}`;
      fixture.creatorId = (await fixture.creator.getSnapshot(fixture.code)).memberId;
      fixture.memberId = await fixture.member.joinGroup(fixture.code);
    });

    afterAll(async () => {
      await fixture.server.close();
      await database?.drop();
    });

    defineTests(fixture);
  });
}
