import { db } from '@/dev/functions/dev-server';
import { clearFirestore } from '@/dev/seed/clear';

// Firestore takes a stack trace for each request, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 12;

beforeEach(() => clearFirestore());

afterAll(() => db.terminate());
