import { execFileSync } from 'node:child_process';

export default function buildPreview(): void {
  execFileSync('npx', ['vite', 'build', 'dev/preview'], { stdio: 'inherit' });
}
