/**
 * Grants the admin role in a Firebase project, using Application Default Credentials. It creates
 * the account when the email has none, and prints the link that sets its password.
 */
import { parseArgs } from 'node:util';

import { setUserRoleSchema } from '@marmar/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { parseArguments } from '../functions/src/callable.js';
import { assignRole } from '../functions/src/staff/assignRole.js';

const USAGE = `Usage: npm run grant-admin -- --project <projectId> --email <email> [--name <name>]
GOOGLE_APPLICATION_CREDENTIALS must name a service account key of the project.`;

async function grantAdmin() {
  const { project, email, name } = parseArgs({
    options: { project: { type: 'string' }, email: { type: 'string' }, name: { type: 'string' } },
  }).values;
  if (!project || !email) throw new Error(USAGE);
  const assignment = parseArguments(setUserRoleSchema, { email, name, role: 'admin' });

  process.env.METADATA_SERVER_DETECTION ??= 'none';
  const app = initializeApp({ projectId: project });
  const auth = getAuth(app);
  const dependencies = { auth, firestore: getFirestore(app), getNow: () => new Date() };
  const { isNewAccount } = await assignRole(assignment, dependencies);
  console.log(`${assignment.email} is an admin of ${project}.`);
  if (isNewAccount) {
    console.log(`Set its password at ${await auth.generatePasswordResetLink(assignment.email)}`);
  }
}

await grantAdmin().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
