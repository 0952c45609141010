// React Native provides `performance.now()`, but its typings do not declare it.
interface Performance {
  now(): number;
}

declare var performance: Performance;
