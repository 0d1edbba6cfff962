import { idParams, pageOf, pageQuery } from '../fields';
import { funnel, hiringInput, newNote, note, noteInput } from '../hiring';
import { calendarQuery, interview, interviewInput, nextInterviews, slotChoice } from '../interviews';
import { publicCodeParams } from '../profiles';
import { scout } from '../scouts';
import type { Declarations } from './declaration';

const calendarFile = {
  access: 'party',
  params: idParams,
  query: calendarQuery,
  reply: { file: 'text/calendar' },
} as const;

export const hiringEndpoints = {
  'PUT /scouts/:id/hiring': {
    summary: "Set an accepted scout's stage or owner",
    access: 'recruiter',
    params: idParams,
    body: hiringInput,
    reply: scout,
  },
  'GET /company/funnel': {
    summary: 'How far the scouts for each position got, and why they were declined',
    access: 'recruiter',
    reply: funnel,
  },
  'GET /company/candidates.csv': {
    summary: 'A row for each accepted scout. Seekers see that their name was exported',
    access: 'recruiter',
    reply: { file: 'text/csv' },
    rate: 'exports',
  },

  'GET /seekers/:publicCode/notes': {
    summary: "Your company's notes on a seeker, newest first",
    access: 'recruiter',
    params: publicCodeParams,
    query: pageQuery,
    reply: pageOf(note),
  },
  'POST /seekers/:publicCode/notes': {
    summary: 'Add a note for your colleagues',
    access: 'recruiter',
    params: publicCodeParams,
    body: newNote,
    reply: note,
  },
  'PUT /notes/:id': {
    summary: 'Edit a note of your own',
    access: 'recruiter',
    params: idParams,
    body: noteInput,
    reply: note,
  },
  'DELETE /notes/:id': {
    summary: 'Delete a note of your own',
    access: 'recruiter',
    params: idParams,
    reply: 'nothing',
  },

  'GET /scouts/:id/interviews': {
    summary: "A scout's interviews, newest first",
    access: 'party',
    params: idParams,
    query: pageQuery,
    reply: pageOf(interview),
  },
  'POST /scouts/:id/interviews': {
    summary: 'Propose times for an interview',
    access: 'recruiter',
    params: idParams,
    body: interviewInput,
    reply: interview,
  },
  'POST /interviews/:id/choose': {
    summary: 'Confirm one of the proposed times',
    access: 'seeker',
    params: idParams,
    body: slotChoice,
    reply: interview,
  },
  'POST /interviews/:id/cancel': {
    summary: 'Cancel an interview or a proposal',
    access: 'party',
    params: idParams,
    reply: interview,
  },
  'GET /me/next-interviews': {
    summary: 'Your next confirmed interview, and the next proposal without an answer',
    access: 'party',
    reply: nextInterviews,
  },
  'GET /interviews/:id/calendar': { ...calendarFile, summary: 'An interview as an iCalendar file' },
  'GET /events/:id/calendar': {
    ...calendarFile,
    summary: 'An event that you booked or host, as an iCalendar file',
  },
} satisfies Declarations;
