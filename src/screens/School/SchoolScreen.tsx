import { useTranslation } from 'react-i18next';

import {
  CardList,
  IconButton,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  StateMessage,
} from '@/components/common';
import { QueryContent, Screen, ScrollContent, TabHeader } from '@/components/layout';
import { NewTitlesSheet } from '@/components/school/NewTitlesSheet';
import { useLessons } from '@/hooks/school/useLessons';
import type { TabScreenProps } from '@/navigation/routes';

import { CourseCard } from './CourseCard';
import { LessonRow } from './LessonRow';

const SKELETON = (
  <>
    <Skeleton height={160} />
    <Skeleton height={24} width={110} />
    <SkeletonRows rowCount={6} />
  </>
);

export function SchoolScreen({ navigation }: TabScreenProps<'School'>) {
  const { t } = useTranslation();
  const lessonsQuery = useLessons();
  const openGlossary = () => navigation.navigate('Glossary');

  const header = (
    <TabHeader title={t('common.tabs.School')}>
      <IconButton icon="book-outline" label={t('school.glossary.title')} onPress={openGlossary} />
    </TabHeader>
  );

  return (
    <Screen header={header} offlineMessage={lessonsQuery.data ? t('school.offline') : null}>
      <ScrollContent onRefresh={lessonsQuery.refetch}>
        <QueryContent query={lessonsQuery} skeleton={SKELETON}>
          {(lessons) =>
            lessons.length === 0 ? (
              <StateMessage
                icon="school"
                title={t('school.empty.title')}
                message={t('school.empty.message')}
                action={{ label: t('school.empty.action'), onPress: openGlossary }}
              />
            ) : (
              <>
                <CourseCard lessons={lessons} />
                <SectionHeader title={t('school.allLessons')} />
                <CardList>
                  {lessons.map((lesson) => (
                    <LessonRow key={lesson.id} lesson={lesson} />
                  ))}
                </CardList>
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
      <NewTitlesSheet />
    </Screen>
  );
}
