import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// Without the text sizes, `text-body` would count as a colour and be dropped.
const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: {
      text: ['display', 'headline', 'title', 'body', 'label', 'caption']
    }
  }
});

export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
