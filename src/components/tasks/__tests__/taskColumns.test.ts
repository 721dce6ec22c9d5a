import { getTaskColumn, isTaskOverdue } from '../taskColumns';

const DUE_AT = '2027-03-10T06:00:00Z';
const AFTER_DUE_TIME = Date.parse('2027-03-10T06:01:00Z');

describe('getTaskColumn', () => {
  it('puts a rejected task in In progress', () => {
    expect(getTaskColumn({ status: 'rejected' })).toBe('in_progress');
  });
});

describe('isTaskOverdue', () => {
  it('is true for an open task after its due time', () => {
    expect(isTaskOverdue({ status: 'todo', dueAt: DUE_AT }, AFTER_DUE_TIME)).toBe(true);
  });

  it('is false for a done task', () => {
    expect(isTaskOverdue({ status: 'done', dueAt: DUE_AT }, AFTER_DUE_TIME)).toBe(false);
  });

  it('is false for a task with no due date', () => {
    expect(isTaskOverdue({ status: 'todo', dueAt: null }, AFTER_DUE_TIME)).toBe(false);
  });
});
